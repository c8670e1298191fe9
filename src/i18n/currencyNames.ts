import type { Language } from "../domain/settings/language";

type Names = readonly [en: string, fr: string, ar: string, zhHans: string];

// Hermes has no Intl.DisplayNames. The names are those of the Unicode CLDR.
const NAMES_BY_CODE: Record<string, Names> = {
  AED: [
    "United Arab Emirates Dirham",
    "Dirham des Émirats arabes unis",
    "درهم إماراتي",
    "阿联酋迪拉姆",
  ],
  AUD: ["Australian Dollar", "Dollar australien", "دولار أسترالي", "澳大利亚元"],
  BHD: ["Bahraini Dinar", "Dinar bahreïni", "دينار بحريني", "巴林第纳尔"],
  BRL: ["Brazilian Real", "Réal brésilien", "ريال برازيلي", "巴西雷亚尔"],
  CAD: ["Canadian Dollar", "Dollar canadien", "دولار كندي", "加拿大元"],
  CHF: ["Swiss Franc", "Franc suisse", "فرنك سويسري", "瑞士法郎"],
  CNY: ["Chinese Yuan", "Yuan renminbi chinois", "يوان صيني", "人民币"],
  DKK: ["Danish Krone", "Couronne danoise", "كرونة دنماركية", "丹麦克朗"],
  DZD: ["Algerian Dinar", "Dinar algérien", "دينار جزائري", "阿尔及利亚第纳尔"],
  EGP: ["Egyptian Pound", "Livre égyptienne", "جنيه مصري", "埃及镑"],
  EUR: ["Euro", "Euro", "يورو", "欧元"],
  GBP: ["British Pound", "Livre sterling", "جنيه إسترليني", "英镑"],
  HKD: ["Hong Kong Dollar", "Dollar de Hong Kong", "دولار هونغ كونغ", "港元"],
  INR: ["Indian Rupee", "Roupie indienne", "روبية هندي", "印度卢比"],
  IQD: ["Iraqi Dinar", "Dinar irakien", "دينار عراقي", "伊拉克第纳尔"],
  JOD: ["Jordanian Dinar", "Dinar jordanien", "دينار أردني", "约旦第纳尔"],
  JPY: ["Japanese Yen", "Yen japonais", "ين ياباني", "日元"],
  KRW: ["South Korean Won", "Won sud-coréen", "وون كوريا الجنوبية", "韩元"],
  KWD: ["Kuwaiti Dinar", "Dinar koweïtien", "دينار كويتي", "科威特第纳尔"],
  LBP: ["Lebanese Pound", "Livre libanaise", "جنيه لبناني", "黎巴嫩镑"],
  LYD: ["Libyan Dinar", "Dinar libyen", "دينار ليبي", "利比亚第纳尔"],
  MAD: ["Moroccan Dirham", "Dirham marocain", "درهم مغربي", "摩洛哥迪拉姆"],
  MOP: ["Macanese Pataca", "Pataca macanaise", "باتاكا ماكاوي", "澳门币"],
  MXN: ["Mexican Peso", "Peso mexicain", "بيزو مكسيكي", "墨西哥比索"],
  NOK: ["Norwegian Krone", "Couronne norvégienne", "كرونة نرويجية", "挪威克朗"],
  NZD: ["New Zealand Dollar", "Dollar néo-zélandais", "دولار نيوزيلندي", "新西兰元"],
  OMR: ["Omani Rial", "Riyal omanais", "ريال عماني", "阿曼里亚尔"],
  PLN: ["Polish Zloty", "Zloty polonais", "زلوتي بولندي", "波兰兹罗提"],
  QAR: ["Qatari Riyal", "Riyal qatari", "ريال قطري", "卡塔尔里亚尔"],
  SAR: ["Saudi Riyal", "Riyal saoudien", "ريال سعودي", "沙特里亚尔"],
  SEK: ["Swedish Krona", "Couronne suédoise", "كرونة سويدية", "瑞典克朗"],
  SGD: ["Singapore Dollar", "Dollar de Singapour", "دولار سنغافوري", "新加坡元"],
  TND: ["Tunisian Dinar", "Dinar tunisien", "دينار تونسي", "突尼斯第纳尔"],
  TRY: ["Turkish Lira", "Livre turque", "ليرة تركية", "土耳其里拉"],
  TWD: ["New Taiwan Dollar", "Nouveau dollar taïwanais", "دولار تايواني", "新台币"],
  USD: ["US Dollar", "Dollar des États-Unis", "دولار أمريكي", "美元"],
  XAF: ["Central African CFA Franc", "Franc CFA (BEAC)", "فرنك وسط أفريقي", "中非法郎"],
  XOF: ["West African CFA Franc", "Franc CFA (BCEAO)", "فرنك غرب أفريقي", "西非法郎"],
  XPF: ["CFP Franc", "Franc CFP", "فرنك سي إف بي", "太平洋法郎"],
  ZAR: ["South African Rand", "Rand sud-africain", "راند جنوب أفريقيا", "南非兰特"],
};

const NAME_INDEXES = { en: 0, fr: 1, ar: 2, "zh-Hans": 3 } as const;

/** Returns undefined for a currency that is not widely used by speakers of the four languages. */
export function getCurrencyName(code: string, language: Language): string | undefined {
  return NAMES_BY_CODE[code]?.[NAME_INDEXES[language]];
}
