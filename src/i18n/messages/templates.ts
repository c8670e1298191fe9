import mapValues from "lodash/mapValues";
import type { Language } from "../../domain/settings/language";
import { conference } from "./templates/conference";
import { gala } from "./templates/gala";
import { general } from "./templates/general";
import { launch } from "./templates/launch";
import { picker } from "./templates/picker";
import { wedding } from "./templates/wedding";

/** Task titles share one namespace, because a template may include another template's task. */
export const templates = mapValues(picker, (pickerMessages, key) => {
  const language = key as Language;
  return {
    picker: pickerMessages,
    general: general[language].details,
    conference: conference[language].details,
    gala: gala[language].details,
    wedding: wedding[language].details,
    launch: launch[language].details,
    tasks: {
      ...general[language].tasks,
      ...conference[language].tasks,
      ...gala[language].tasks,
      ...wedding[language].tasks,
      ...launch[language].tasks,
    },
  };
});
