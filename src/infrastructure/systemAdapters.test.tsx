import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Camera, mockTakePicture } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createRef } from "react";
import { Platform, Vibration } from "react-native";
import { createCamera } from "./createCamera";
import { createHaptics } from "./createHaptics";
import { createSystem } from "./createSystem";
import { createSystemClock } from "./createSystemClock";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-haptics", () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Error: "error" },
}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-camera", () => {
  const mockTakePicture = jest.fn(async () => ({ uri: "cache/photo.jpg" }));
  class CameraView extends jest.requireActual("react").Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  }
  return { mockTakePicture, CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

beforeEach(() => jest.clearAllMocks());

describe("the date and time picker", () => {
  function renderPicker(mode, value) {
    const onChange = jest.fn();
    render(
      <DeviceDateTimePicker
        mode={mode}
        value={value}
        language="en"
        onChange={onChange}
        onClose={jest.fn()}
      />,
    );
    const nativePicker =
      Platform.OS === "android" ? DateTimePickerAndroid.open : NativeDateTimePicker;
    return { onChange, nativeProps: nativePicker.mock.calls[0][0] };
  }

  test("shows the wall-clock time in UTC, whatever the device's zone", () => {
    expect(renderPicker("time", "19:00").nativeProps).toMatchObject({
      timeZoneName: "UTC",
      value: new Date("2000-01-01T19:00Z"),
    });
  });

  test.each([
    ["date", "2027-10-16", "2027-03-28"],
    ["time", "19:00", "02:30"],
  ])("returns the picked %s as wall-clock text", (mode, value, expectedValue) => {
    const { onChange, nativeProps } = renderPicker(mode, value);
    nativeProps.onValueChange({}, new Date("2027-03-28T02:30Z"));
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe("the camera", () => {
  test("reports a refused permission", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await createCamera().requestPermission()).toBe("denied");
  });

  test("takes a photo without the shutter sound", async () => {
    const { View } = createCamera();
    const ref = createRef();
    render(<View ref={ref} onReady={jest.fn()} />);
    expect(await ref.current.takePhoto()).toBe("cache/photo.jpg");
    expect(mockTakePicture).toHaveBeenCalledWith({ shutterSound: false });
  });
});

test("a critical alert vibrates and plays the error haptic", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => undefined);
  createHaptics().play("critical");
  expect([vibrate.mock.calls, notificationAsync.mock.calls]).toEqual([[[600]], [["error"]]]);
});

test("a wake lock is released under the tag that acquired it", () => {
  createSystem().keepScreenAwake()();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test("the clock ticks on the boundary of its interval", () => {
  jest.setSystemTime(new Date("2027-10-16T17:00:45Z"));
  const clock = createSystemClock();
  const tickTimes = [];
  clock.addTickListener(60_000, () => tickTimes.push(clock.getNow()));
  jest.advanceTimersByTime(80_000);
  expect(tickTimes).toEqual(["2027-10-16T17:01:00.000Z", "2027-10-16T17:02:00.000Z"]);
});
