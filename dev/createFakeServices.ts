import type { Services } from "../src/domain/ports/services";
import {
  createHeadlessServices,
  type FakeServiceOptions,
  type HeadlessServices,
} from "./createHeadlessServices";
import { createFakeCamera, type FakeCamera } from "./fakeCamera";
import { FakeDateTimePicker } from "./FakeDateTimePicker";

export type FakeServices = Services & HeadlessServices & { camera: FakeCamera };

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const services = createHeadlessServices(options);
  return {
    ...services,
    camera: createFakeCamera(services.fileSystem),
    DateTimePicker: FakeDateTimePicker,
  };
}
