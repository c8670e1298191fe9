import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Services } from "../domain/ports/services";
import { createCamera } from "./createCamera";
import { createFileSystem } from "./createFileSystem";
import { createHaptics } from "./createHaptics";
import { createLocalization } from "./createLocalization";
import { createNotifier } from "./createNotifier";
import { createPdfPrinter } from "./createPdfPrinter";
import { createPhotoProcessor } from "./createPhotoProcessor";
import { createPickers } from "./createPickers";
import { createSharing } from "./createSharing";
import { createSystem } from "./createSystem";
import { createSystemClock } from "./createSystemClock";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    notifier: createNotifier(),
    fileSystem: createFileSystem(),
    pickers: createPickers(),
    photoProcessor: createPhotoProcessor(),
    camera: createCamera(),
    sharing: createSharing(),
    pdfPrinter: createPdfPrinter(),
    haptics: createHaptics(),
    clock: createSystemClock(),
    localization: createLocalization(),
    system: createSystem(),
    DateTimePicker: DeviceDateTimePicker,
    createId: () => randomUUID().toLowerCase(),
  };
}
