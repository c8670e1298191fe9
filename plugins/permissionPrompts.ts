/** The texts of iOS's permission prompts. Android words its own. */
export const PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription:
      "Cuebook uses the camera to photograph documents and incidents. Photos stay on this device.",
    NSPhotoLibraryUsageDescription:
      "Cuebook attaches the photos you choose to your events. They stay on this device.",
  },
  fr: {
    NSCameraUsageDescription:
      "Cuebook utilise l’appareil photo pour photographier des documents et des incidents. Les photos restent sur cet appareil.",
    NSPhotoLibraryUsageDescription:
      "Cuebook joint à vos événements les photos que vous choisissez. Elles restent sur cet appareil.",
  },
  ar: {
    NSCameraUsageDescription:
      "يستخدم Cuebook الكاميرا لتصوير المستندات والبلاغات. تبقى الصور على هذا الجهاز.",
    NSPhotoLibraryUsageDescription:
      "يرفق Cuebook الصور التي تختارها بفعالياتك. تبقى الصور على هذا الجهاز.",
  },
  "zh-Hans": {
    NSCameraUsageDescription: "Cuebook 使用相机拍摄文件和突发事件。照片仅保存在此设备上。",
    NSPhotoLibraryUsageDescription: "Cuebook 会将你选择的照片添加到活动中。照片仅保存在此设备上。",
  },
};
