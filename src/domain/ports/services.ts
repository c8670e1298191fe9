import type { ComponentType } from "react";
import type { Clock } from "./clock";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { FileSystem } from "./fileSystem";
import type { Localization } from "./localization";
import type { Notifier } from "./notifier";
import type { PdfPrinter } from "./pdfPrinter";
import type { Camera, PhotoProcessor } from "./photos";
import type { Pickers } from "./pickers";
import type { Sharing } from "./sharing";
import type { KeyValueStorage } from "./storage";
import type { Haptics, System } from "./system";

/** Everything that the app needs from the device. */
export type Services = {
  storage: KeyValueStorage;
  notifier: Notifier;
  fileSystem: FileSystem;
  pickers: Pickers;
  photoProcessor: PhotoProcessor;
  camera: Camera;
  sharing: Sharing;
  pdfPrinter: PdfPrinter;
  haptics: Haptics;
  clock: Clock;
  localization: Localization;
  system: System;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId(): string;
};

/** The services without their components, which is all that a thunk can use. */
export type StoreServices = Omit<Services, "camera" | "DateTimePicker">;
