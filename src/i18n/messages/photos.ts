export const photos = {
  en: {
    camera: "Camera",
    shutter: "Take the photo",
    captureFailed: "Could not take the photo. Try again.",
    deniedTitle: "Cuebook cannot use the camera",
    deniedHint: "Allow camera access in the system settings. Photos stay on this device.",
  },
  fr: {
    camera: "Appareil photo",
    shutter: "Prendre la photo",
    captureFailed: "Impossible de prendre la photo. Réessayez.",
    deniedTitle: "Cuebook n’a pas accès à l’appareil photo",
    deniedHint:
      "Autorisez l’accès à l’appareil photo dans les réglages du système. Les photos restent sur cet appareil.",
  },
  ar: {
    camera: "الكاميرا",
    shutter: "التقاط الصورة",
    captureFailed: "تعذّر التقاط الصورة. حاول مرة أخرى.",
    deniedTitle: "لا يمكن لـ Cuebook استخدام الكاميرا",
    deniedHint: "اسمح بالوصول إلى الكاميرا من إعدادات النظام. تبقى الصور على هذا الجهاز.",
  },
  "zh-Hans": {
    camera: "相机",
    shutter: "拍摄",
    captureFailed: "拍照失败，请重试。",
    deniedTitle: "Cuebook 无法使用相机",
    deniedHint: "请在系统设置中允许使用相机。照片只保存在本设备上。",
  },
};
