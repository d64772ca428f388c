export const common = {
  appName: 'مواجيب',
  listSeparator: '، ',
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  done: 'تم',
  continue: 'متابعة',
  save: 'حفظ',
  edit: 'تعديل',
  delete: 'حذف',
  retry: 'حاول مجددًا',
  copied: 'تم النسخ',
  loading: 'جارٍ التحميل',
  progress: '{{current, digits}} من {{total, digits}}',
  hideKeyboard: 'أخفِ لوحة المفاتيح',
  openSettings: 'افتح الإعدادات',
  goHome: 'إلى دعواتي',
  tabs: { index: 'الدعوات', calendar: 'التقويم', tribes: 'القبائل', settings: 'الإعدادات' },
  leave: {
    title: 'الخروج دون حفظ؟',
    message: 'ما كتبته هنا لم يُحفظ بعد.',
    confirm: 'اخرج دون حفظ',
    cancel: 'أكمل الكتابة',
  },
};

export const errors = {
  saveFailed: 'تعذّر الحفظ، وما كتبته باقٍ هنا. تأكد من وجود مساحة في جوالك ثم حاول مجددًا.',
  changeFailed: 'تعذّر حفظ التغيير. تأكد من وجود مساحة في جوالك ثم حاول مجددًا.',
  crash: { title: 'حدث خطأ غير متوقع', message: 'دعواتك محفوظة كما هي. حاول مجددًا.' },
  storage: {
    title: 'تعذّر فتح دعواتك',
    message: 'لم نحذف شيئًا. تأكد من وجود مساحة في جوالك ومن تحديث التطبيق، ثم حاول مجددًا.',
  },
  notFound: { title: 'الصفحة غير موجودة', message: 'قد يكون الرابط قديمًا أو ناقصًا.' },
};
