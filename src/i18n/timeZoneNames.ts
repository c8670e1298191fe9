import type { Language } from "../domain/settings/language";
import { getTimeZoneCity } from "../domain/time/zonedTime";

const NAMES_BY_TIME_ZONE: Record<string, Record<Exclude<Language, "en">, string>> = {
  "Africa/Abidjan": { fr: "Abidjan", ar: "أبيدجان", "zh-Hans": "阿比让" },
  "Africa/Algiers": { fr: "Alger", ar: "الجزائر", "zh-Hans": "阿尔及尔" },
  "Africa/Cairo": { fr: "Le Caire", ar: "القاهرة", "zh-Hans": "开罗" },
  "Africa/Casablanca": { fr: "Casablanca", ar: "الدار البيضاء", "zh-Hans": "卡萨布兰卡" },
  "Africa/Dakar": { fr: "Dakar", ar: "داكار", "zh-Hans": "达喀尔" },
  "Africa/Johannesburg": { fr: "Johannesburg", ar: "جوهانسبرغ", "zh-Hans": "约翰内斯堡" },
  "Africa/Khartoum": { fr: "Khartoum", ar: "الخرطوم", "zh-Hans": "喀土穆" },
  "Africa/Lagos": { fr: "Lagos", ar: "لاغوس", "zh-Hans": "拉各斯" },
  "Africa/Nairobi": { fr: "Nairobi", ar: "نيروبي", "zh-Hans": "内罗毕" },
  "Africa/Nouakchott": { fr: "Nouakchott", ar: "نواكشوط", "zh-Hans": "努瓦克肖特" },
  "Africa/Tripoli": { fr: "Tripoli", ar: "طرابلس", "zh-Hans": "的黎波里" },
  "Africa/Tunis": { fr: "Tunis", ar: "تونس", "zh-Hans": "突尼斯" },
  "America/Chicago": { fr: "Chicago", ar: "شيكاغو", "zh-Hans": "芝加哥" },
  "America/Denver": { fr: "Denver", ar: "دنفر", "zh-Hans": "丹佛" },
  "America/Los_Angeles": { fr: "Los Angeles", ar: "لوس أنجلوس", "zh-Hans": "洛杉矶" },
  "America/Mexico_City": { fr: "Mexico", ar: "مكسيكو سيتي", "zh-Hans": "墨西哥城" },
  "America/New_York": { fr: "New York", ar: "نيويورك", "zh-Hans": "纽约" },
  "America/Sao_Paulo": { fr: "São Paulo", ar: "ساو باولو", "zh-Hans": "圣保罗" },
  "America/Toronto": { fr: "Toronto", ar: "تورونتو", "zh-Hans": "多伦多" },
  "America/Vancouver": { fr: "Vancouver", ar: "فانكوفر", "zh-Hans": "温哥华" },
  "Asia/Aden": { fr: "Aden", ar: "عدن", "zh-Hans": "亚丁" },
  "Asia/Amman": { fr: "Amman", ar: "عمّان", "zh-Hans": "安曼" },
  "Asia/Baghdad": { fr: "Bagdad", ar: "بغداد", "zh-Hans": "巴格达" },
  "Asia/Bahrain": { fr: "Bahreïn", ar: "البحرين", "zh-Hans": "巴林" },
  "Asia/Bangkok": { fr: "Bangkok", ar: "بانكوك", "zh-Hans": "曼谷" },
  "Asia/Beirut": { fr: "Beyrouth", ar: "بيروت", "zh-Hans": "贝鲁特" },
  "Asia/Damascus": { fr: "Damas", ar: "دمشق", "zh-Hans": "大马士革" },
  "Asia/Dubai": { fr: "Dubaï", ar: "دبي", "zh-Hans": "迪拜" },
  "Asia/Hong_Kong": { fr: "Hong Kong", ar: "هونغ كونغ", "zh-Hans": "香港" },
  "Asia/Jakarta": { fr: "Jakarta", ar: "جاكرتا", "zh-Hans": "雅加达" },
  "Asia/Kolkata": { fr: "Calcutta", ar: "كولكاتا", "zh-Hans": "加尔各答" },
  "Asia/Kuala_Lumpur": { fr: "Kuala Lumpur", ar: "كوالالمبور", "zh-Hans": "吉隆坡" },
  "Asia/Kuwait": { fr: "Koweït", ar: "الكويت", "zh-Hans": "科威特" },
  "Asia/Macau": { fr: "Macao", ar: "ماكاو", "zh-Hans": "澳门" },
  "Asia/Muscat": { fr: "Mascate", ar: "مسقط", "zh-Hans": "马斯喀特" },
  "Asia/Qatar": { fr: "Doha", ar: "قطر", "zh-Hans": "卡塔尔" },
  "Asia/Riyadh": { fr: "Riyad", ar: "الرياض", "zh-Hans": "利雅得" },
  "Asia/Seoul": { fr: "Séoul", ar: "سول", "zh-Hans": "首尔" },
  "Asia/Shanghai": { fr: "Shanghai", ar: "شنغهاي", "zh-Hans": "上海" },
  "Asia/Singapore": { fr: "Singapour", ar: "سنغافورة", "zh-Hans": "新加坡" },
  "Asia/Taipei": { fr: "Taipei", ar: "تايبيه", "zh-Hans": "台北" },
  "Asia/Tokyo": { fr: "Tokyo", ar: "طوكيو", "zh-Hans": "东京" },
  "Asia/Urumqi": { fr: "Ürümqi", ar: "أورومتشي", "zh-Hans": "乌鲁木齐" },
  "Australia/Sydney": { fr: "Sydney", ar: "سيدني", "zh-Hans": "悉尼" },
  "Europe/Amsterdam": { fr: "Amsterdam", ar: "أمستردام", "zh-Hans": "阿姆斯特丹" },
  "Europe/Athens": { fr: "Athènes", ar: "أثينا", "zh-Hans": "雅典" },
  "Europe/Berlin": { fr: "Berlin", ar: "برلين", "zh-Hans": "柏林" },
  "Europe/Brussels": { fr: "Bruxelles", ar: "بروكسل", "zh-Hans": "布鲁塞尔" },
  "Europe/Istanbul": { fr: "Istanbul", ar: "إسطنبول", "zh-Hans": "伊斯坦布尔" },
  "Europe/Lisbon": { fr: "Lisbonne", ar: "لشبونة", "zh-Hans": "里斯本" },
  "Europe/London": { fr: "Londres", ar: "لندن", "zh-Hans": "伦敦" },
  "Europe/Luxembourg": { fr: "Luxembourg", ar: "لوكسمبورغ", "zh-Hans": "卢森堡" },
  "Europe/Madrid": { fr: "Madrid", ar: "مدريد", "zh-Hans": "马德里" },
  "Europe/Monaco": { fr: "Monaco", ar: "موناكو", "zh-Hans": "摩纳哥" },
  "Europe/Moscow": { fr: "Moscou", ar: "موسكو", "zh-Hans": "莫斯科" },
  "Europe/Paris": { fr: "Paris", ar: "باريس", "zh-Hans": "巴黎" },
  "Europe/Rome": { fr: "Rome", ar: "روما", "zh-Hans": "罗马" },
  "Europe/Vienna": { fr: "Vienne", ar: "فيينا", "zh-Hans": "维也纳" },
  "Europe/Zurich": { fr: "Zurich", ar: "زيورخ", "zh-Hans": "苏黎世" },
};

/** The city of a widely used zone in `language`. Any other zone keeps its IANA spelling. */
export function getTimeZoneName(timeZone: string, language: Language): string {
  const translation = language === "en" ? undefined : NAMES_BY_TIME_ZONE[timeZone]?.[language];
  return translation ?? getTimeZoneCity(timeZone);
}

export function listTranslatedTimeZones(): string[] {
  return Object.keys(NAMES_BY_TIME_ZONE);
}
