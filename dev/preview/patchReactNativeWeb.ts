/** Brings react-native-web closer to a phone, so that src/ needs no browser branch. */
import { BackHandler, I18nManager, TextInput } from "react-native";
import { findAncestorProp } from "./findAncestorProp";
import { previewOptions } from "./previewOptions";

const isRTL = previewOptions.isRightToLeft;

document.documentElement.dir = isRTL ? "rtl" : "ltr";
document.documentElement.lang = previewOptions.languageTag;
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only the older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// Focusing an input in a sheet that is still sliding in would scroll the whole page.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusWithoutScroll(): void {
  focus.call(this, { preventScroll: true });
};

// A phone measures ScrollView.scrollTo from the left in both directions, and a browser from the start.
const { scroll } = Element.prototype;
Element.prototype.scroll = function scrollFromLeft(this: Element, options?: ScrollToOptions): void {
  const hiddenWidth = isRTL ? this.scrollWidth - this.clientWidth : 0;
  const left = options?.left === undefined ? undefined : options.left - hiddenWidth;
  Reflect.apply(scroll, this, [{ ...options, left }]);
} as Element["scroll"];

// react-native-web ignores submitBehavior="submit", and blurs an input after Enter.
const { blur } = HTMLElement.prototype;
HTMLInputElement.prototype.blur = function blurUnlessSubmitting(): void {
  if (findAncestorProp(this, "submitBehavior") !== "submit") blur.call(this);
};

const styleSheet = document.createElement("style");
styleSheet.textContent = `
  /* A phone mirrors textAlign: "left" on text. The selector is react-native-web's class for it. */
  [class*="fdjqy7"] { text-align: start !important; }
  /* FlashList mounts every row under display: none, which a phone never applies to a covered screen. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  /* A phone detaches an inactive tab. A browser only moves it behind the active one, which is transparent. */
  [style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden; }
  input, textarea { outline: none; }
`;
document.head.append(styleSheet);
