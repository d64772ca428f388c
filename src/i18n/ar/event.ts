export const event = {
  occasion: {
    wedding: 'زواج',
    engagement: 'خطوبة',
    aqeeqah: 'عقيقة',
    graduation: 'تخرج',
    dinner: 'عشاء',
    other: 'أخرى',
  },
  add: 'أضف دعوة',
  conflict: 'تعارض',
  noDate: 'بلا تاريخ',
  noTime: 'بلا وقت',
  ongoing: 'الآن',
  count_zero: 'لا دعوات',
  count_one: 'دعوة واحدة',
  count_two: 'دعوتان',
  count_few: '{{count, digits}} دعوات',
  count_many: '{{count, digits}} دعوة',
  count_other: '{{count, digits}} دعوة',
  attendance: {
    future: { attended: 'سأحضر', skipped: 'لن أحضر' },
    past: { attended: 'حضرت', skipped: 'لم أحضر' },
  },
};

export const home = {
  title: 'دعواتي',
  carousel: 'دعوات هذا الأسبوع',
  filters: 'عرض الدعوات',
  filter: { upcoming: 'القادمة', past: 'السابقة', undated: 'بلا تاريخ', all: 'الكل' },
  pastMonth: '{{month}} (دعوات سابقة)',
  empty: {
    all: {
      title: 'لا توجد دعوات بعد',
      message: 'أضف أول دعوة من صورة أو رسالة، أو اكتبها بنفسك، ونذكّرك بها في وقتها.',
    },
    upcoming: { title: 'لا دعوات قادمة', message: 'حين تصلك دعوة جديدة أضفها، ونذكّرك بها في وقتها.' },
    past: { title: 'لا دعوات سابقة', message: 'تنتقل الدعوة إلى هنا بعد أن يمضي يومها.' },
    undated: { title: 'كل دعواتك لها تاريخ', message: 'الدعوة التي لم يتحدد موعدها تنتظرك هنا.' },
  },
};

export const detail = {
  venue: 'المكان',
  unnamedVenue: 'موقع المناسبة',
  openMap: 'افتح في الخرائط',
  openMapFailed: 'تعذّر فتح الرابط. تأكد منه في «تعديل».',
  addMapUrl: 'أضف رابط الموقع',
  copyVenue: 'انسخ الاسم',
  addDate: 'أضف التاريخ',
  addDateHint: 'لتبدأ التذكيرات وتظهر الدعوة في التقويم',
  addVenue: 'أضف المكان',
  host: 'الداعي',
  hosts: 'الداعون',
  notes: 'ملاحظات',
  deleteDialog: {
    title: 'حذف الدعوة؟',
    message: 'سنحذف «{{title, isolate}}» ونلغي تذكيراتها.',
    confirm: 'احذف الدعوة',
  },
  notFound: { title: 'لم نجد هذه الدعوة', message: 'ربما حُذفت من هذا الجوال أو من جوالك الآخر.' },
};

export const calendar = {
  monthCount_zero: 'لا دعوات هذا الشهر',
  monthCount_one: 'دعوة واحدة هذا الشهر',
  monthCount_two: 'دعوتان هذا الشهر',
  monthCount_few: '{{count, digits}} دعوات هذا الشهر',
  monthCount_many: '{{count, digits}} دعوة هذا الشهر',
  monthCount_other: '{{count, digits}} دعوة هذا الشهر',
  noEvents: 'لا توجد مناسبات',
  addOnDate: 'أضف دعوة في هذا اليوم',
};

export const search = {
  label: 'ابحث في دعواتك',
  open: 'بحث',
  placeholder: 'اسم، مكان، ملاحظة…',
  clear: 'امسح البحث',
  prompt: { title: 'عمّ تبحث؟', message: 'اكتب اسم صاحب المناسبة أو الداعي أو المكان، أو كلمة من ملاحظاتك.' },
  noResults: { title: 'لا نتائج', message: 'جرّب كلمات أقل، أو جزءًا من الاسم.' },
};
