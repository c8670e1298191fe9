export const events = {
  en: {
    status: {
      draft: "Draft",
      confirmed: "Confirmed",
      live: "Live",
      completed: "Completed",
      cancelled: "Cancelled",
      archived: "Archived",
    },
  },
  fr: {
    status: {
      draft: "Brouillon",
      confirmed: "Confirmé",
      live: "En cours",
      completed: "Terminé",
      cancelled: "Annulé",
      archived: "Archivé",
    },
  },
  ar: {
    status: {
      draft: "مسودة",
      confirmed: "مؤكَّدة",
      live: "جارية",
      completed: "مكتملة",
      cancelled: "ملغاة",
      archived: "مؤرشفة",
    },
  },
  "zh-Hans": {
    status: {
      draft: "草稿",
      confirmed: "已确认",
      live: "进行中",
      completed: "已完成",
      cancelled: "已取消",
      archived: "已归档",
    },
  },
};
