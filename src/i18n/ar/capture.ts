export const capture = {
  methods: {
    photo: { title: 'من صورة', message: 'تُقرأ على جوالك ولا تُرفع' },
    paste: { title: 'لصق نص', message: 'رسالة دعوة نسختها' },
    manual: { title: 'اكتبها بنفسك', message: 'المناسبة والاسم والموعد' },
  },
  failed: 'تعذّر استلام الدعوة. تأكد من وجود مساحة في جوالك ثم حاول مجددًا.',
  howItWorks: 'كيف يعمل الحفظ التلقائي؟',
  auto: { title: 'الحفظ التلقائي', message: 'من لقطات الشاشة الجديدة' },
  withoutPermission: 'شاركها من أي تطبيق، أو اكتبها بنفسك',
  image: { title: 'صورة الدعوة', message: 'اعرضها عند الباب' },
  imageUnavailable: { title: 'الصورة غير متاحة', message: 'تبقى الصورة على الجوال الذي حُفظت منه فقط' },
};

export const captureGuide = {
  title: 'طرق حفظ الدعوة',
  otherWays: 'وبدون إذن الصور',
  items: {
    screenshot: { title: 'صوّر الشاشة', message: 'حين تصلك دعوة في أي تطبيق.' },
    read: {
      title: 'نقرؤها على جوالك',
      message:
        'كلما فتحت مواجيب، وأحيانًا وهو مغلق إن سمح الجوال. إن بدت دعوة أرسلنا نصها فقط لنستخرج تفاصيلها.',
    },
    review: { title: 'راجعها واحفظها', message: 'يصلك إشعار، وتبدأ التذكيرات بعد الحفظ.' },
    share: { title: 'شاركها إلى مواجيب', message: 'اضغط «مشاركة» على الصورة أو الرسالة، واختر مواجيب.' },
    add: { title: 'أضفها من التطبيق', message: 'اختر صورة، أو الصق النص، أو اكتبها بنفسك.' },
  },
  enabled: 'الحفظ التلقائي مفعّل.',
  denied: 'يحتاج الحفظ التلقائي إلى إذن الوصول لكل الصور.',
};

export const paste = {
  placeholder: 'الصق رسالة الدعوة هنا',
  fromClipboard: 'الصق ما نسخته',
  privacy: 'نرسل النص لنستخرج تفاصيله، بعد حذف أرقام الجوالات والحسابات، ولا نحتفظ به.',
  errors: {
    empty: 'الصق نص الدعوة أولًا',
    tooLong: 'النص أطول من {{maxLength, digits}} حرف. الصق الدعوة وحدها',
    clipboardEmpty: 'لم نجد نصًا منسوخًا. انسخ رسالة الدعوة ثم عُد إلى هنا',
    saveFailed: '$t(errors.saveFailed)',
  },
};

export const review = {
  title: 'راجع الدعوة',
  batchTitle: 'راجع الدعوة {{current, digits}} من {{total, digits}}',
  readingBatch: 'نقرأ الصورة {{current, digits}} من {{total, digits}}',
  listTitle: 'تحتاج مراجعة',
  draftCount_one: 'دعوة تحتاج مراجعة',
  draftCount_two: 'دعوتان تحتاجان مراجعة',
  draftCount_few: '{{count, digits}} دعوات تحتاج مراجعة',
  draftCount_many: '{{count, digits}} دعوة تحتاج مراجعة',
  draftCount_other: '{{count, digits}} دعوة تحتاج مراجعة',
  noRemindersYet: 'تبدأ التذكيرات بعد المراجعة والحفظ',
  rawText: 'نص الدعوة',
  copyText: 'انسخ النص',
  openText: 'اعرض النص كاملًا',
  openImage: 'كبّر صورة الدعوة',
  duplicate: 'عندك دعوة بنفس الاسم والتاريخ.',
  openDuplicate: 'اعرضها',
  discard: 'احذف المسودة',
  discardDialog: {
    title: 'حذف المسودة؟',
    message: 'تُحذف من مواجيب فقط، ويبقى الأصل حيث هو.',
    confirm: 'احذفها',
  },
  empty: { title: 'راجعت كل الدعوات', message: 'ما تصوّره أو تشاركه ينتظرك هنا حتى تحفظه.' },
  closed: { title: 'انتهيت من هذه الدعوة', message: 'سبق أن حفظتها أو حذفت مسودتها.' },
  uncertain: {
    occasionType: 'تأكد من المناسبة',
    subjectName: 'تأكد من الاسم',
    hosts: 'تأكد من أسماء الداعين',
    venueName: 'تأكد من المكان',
    venueMapUrl: 'تأكد من الرابط',
    date: 'تأكد من التاريخ في الدعوة',
    startTime: 'تأكد من الوقت',
    endTime: 'تأكد من وقت الانتهاء',
  },
  status: {
    reading: { title: 'نقرأ الصورة…', message: 'تُقرأ على جوالك ولا تُرفع.' },
    parsing: { title: 'نستخرج التفاصيل…' },
    ready: { title: 'جاهزة للمراجعة' },
    offline: {
      title: 'تحتاج مراجعة، ولا يوجد اتصال بالإنترنت',
      message: 'نكمل تفاصيلها حين يعود الإنترنت، ويمكنك إكمالها بنفسك.',
    },
    waiting: { title: 'تعذّر استخراج التفاصيل الآن', message: 'سنحاول لاحقًا، ويمكنك إكمالها بنفسك.' },
    retriesExhausted: {
      title: 'لم نتمكن من استخراج التفاصيل',
      message: 'حاولنا عدة مرات. حاول مجددًا أو أكملها بنفسك.',
    },
    noText: { title: 'لم نجد نصًا في الصورة', message: 'جرّب صورة أوضح، أو اكتب التفاصيل بنفسك.' },
    unreadable: { title: 'تعذّر فتح الصورة', message: 'جرّب صورة أخرى، أو اكتب التفاصيل بنفسك.' },
    unsupported: {
      title: 'جوالك لا يقرأ العربية من الصور',
      message: 'حدّث نظام الجوال، أو اكتب التفاصيل بنفسك.',
    },
    textTooLong: { title: 'النص أطول من أن نقرأه', message: 'شارك الدعوة وحدها، أو اكتب التفاصيل بنفسك.' },
  },
};
