declare module "iconsax-react-nativejs/dist/cjs/*" {
  import type { Icon } from "iconsax-react-nativejs";

  const SingleIcon: Icon;
  export default SingleIcon;
}

declare module "moment/locale/*";
