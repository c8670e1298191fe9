import escape from "lodash/escape";

/** Markup that is safe to insert as it is. */
export type Html = { readonly markup: string };

/** A string is text, and gets escaped. `false` and `undefined` render nothing. */
export type HtmlContent = Html | string | number | false | undefined | readonly HtmlContent[];

function toMarkup(content: HtmlContent): string {
  if (content === undefined || content === false) return "";
  if (typeof content !== "object") return escape(String(content));
  return "markup" in content ? content.markup : content.map(toMarkup).join("");
}

/** Escapes every interpolated string, for element content and quoted attribute values. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  let markup = "";
  for (let index = 0; index < literals.length; index++) {
    markup += literals[index] + toMarkup(contents[index]);
  }
  return { markup };
}

/** Isolates the user's text, so that its direction does not reorder what surrounds it. */
export function isolateText(text: string | undefined): Html | undefined {
  return text === undefined ? undefined : html`<bdi>${text}</bdi>`;
}
