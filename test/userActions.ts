import { fireEvent, screen } from "@testing-library/react-native";
import escapeRegExp from "lodash/escapeRegExp";
import { flushUpdates } from "./renderApp";

/** A string matches the whole label, or the part before a row's ", " or a field's ": ". */
function toLabelPattern(name) {
  return typeof name === "string" ? new RegExp(`^${escapeRegExp(name)}($|, |: )`) : name;
}

/** The last match, because sheets and dialogs render last. */
export function getControl(name, role = "button") {
  const controls = screen
    .getAllByLabelText(toLabelPattern(name))
    .filter((element) => (element.props.role ?? element.props.accessibilityRole) === role);
  if (controls.length === 0) throw new Error(`no element has role ${role} and label ${name}`);
  return controls.at(-1);
}

export async function pressControl(name, role = "button") {
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

export function getInput(label) {
  return screen.getAllByLabelText(label).findLast((element) => element.type === "TextInput");
}

export async function fillField(label, text) {
  fireEvent.changeText(getInput(label), text);
  await flushUpdates();
}

/** Opens a SelectField and chooses an option. */
export async function chooseOption(fieldLabel, optionLabel) {
  await pressControl(fieldLabel);
  await pressControl(optionLabel, "radio");
}

/** Sets an English DateTimeField from "2027-10-16" or "2027-10-16T19:00". */
export async function setDateTime(label, value) {
  const [date, time] = value.split("T");
  await pressControl(`${label}, date`);
  await fillField(`${label}, date`, date);
  if (time === undefined) return;
  await pressControl(`${label}, time`);
  await fillField(`${label}, time`, time);
}
