import "i18next";
import type { MESSAGES } from "./messages";

type Messages = typeof MESSAGES;

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- augmentation needs an interface
  interface CustomTypeOptions {
    resources: { translation: { [Group in keyof Messages]: Messages[Group]["en"] } };
  }
}
