import { newId } from "./ids";

export const IMAGE_FOLDER = "paystubs";

/** Relative to the documents folder, whose own path changes when iOS updates the app. */
export const imageName = (fileName) => `${IMAGE_FOLDER}/${fileName}`;

export const newImageName = () => imageName(`${newId()}.jpg`);
