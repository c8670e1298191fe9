export const launch = {
  en: {
    unreadable: {
      title: "Your workspace could not be read",
      hint: "Nothing has been changed or deleted. Try again, or restore a backup.",
    },
    newerVersion: {
      title: "This workspace needs a newer Cuebook",
      hint: "It was saved by a later version. Update the app to open it. Nothing has been changed or deleted.",
    },
    retryFailed: "It still cannot be opened.",
    crash: {
      title: "Something went wrong",
      hint: "This screen could not be shown. Everything you saved is still on this device.",
      reopen: "Back to Home",
    },
  },
  fr: {
    unreadable: {
      title: "Impossible de lire votre espace de travail",
      hint: "Rien n’a été modifié ni supprimé. Réessayez, ou restaurez une sauvegarde.",
    },
    newerVersion: {
      title: "Une version plus récente de Cuebook est nécessaire",
      hint: "Cet espace de travail a été enregistré par une version ultérieure. Mettez l’application à jour pour l’ouvrir. Rien n’a été modifié ni supprimé.",
    },
    retryFailed: "L’ouverture est toujours impossible.",
    crash: {
      title: "Un problème est survenu",
      hint: "Cet écran n’a pas pu s’afficher. Tout ce que vous avez enregistré est toujours sur cet appareil.",
      reopen: "Retour à l’accueil",
    },
  },
  ar: {
    unreadable: {
      title: "تعذّرت قراءة مساحة العمل",
      hint: "لم يُعدَّل أو يُحذف أي شيء. أعد المحاولة أو استعد نسخة احتياطية.",
    },
    newerVersion: {
      title: "مساحة العمل تتطلب إصدارًا أحدث",
      hint: "حُفظت بإصدار أحدث من التطبيق. حدّث التطبيق لفتحها. لم يُعدَّل أو يُحذف أي شيء.",
    },
    retryFailed: "ما زال فتحها متعذّرًا.",
    crash: {
      title: "حدث خطأ",
      hint: "تعذّر عرض هذه الشاشة. كل ما حفظته ما زال على هذا الجهاز.",
      reopen: "العودة إلى الرئيسية",
    },
  },
  "zh-Hans": {
    unreadable: {
      title: "无法读取工作区",
      hint: "没有任何内容被更改或删除。请重试，或从备份恢复。",
    },
    newerVersion: {
      title: "此工作区需要更新版本的 Cuebook",
      hint: "它由更新的版本保存。请更新应用后再打开。没有任何内容被更改或删除。",
    },
    retryFailed: "仍然无法打开。",
    crash: {
      title: "出了点问题",
      hint: "无法显示此页面。你保存的所有内容仍在此设备上。",
      reopen: "返回首页",
    },
  },
};
