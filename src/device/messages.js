import { Share } from "react-native";

export const canShareText = () => true;

/** Opens the share sheet. `title` becomes the subject of an email. */
export const shareText = ({ title, message }) =>
  Share.share({ title, message }, { subject: title, dialogTitle: title });
