// Evaluated first: libraries read the layout direction when they are imported.
import "./preview/patchReactNativeWeb";
import { startPreview } from "./preview/startPreview";

startPreview();
