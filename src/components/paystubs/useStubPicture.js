import { useEffect, useState } from "react";
import { Image } from "react-native";

import { openImage } from "../../device/stubImages";

/** `{ uri, aspect }` of a fresh scan or a stored image, `{ isMissing }`, or `{}` while it loads. */
export function useStubPicture(scanUri, imageName) {
  const [picture, setPicture] = useState({});

  useEffect(() => {
    const opening = scanUri ? Promise.resolve({ uri: scanUri }) : openImage(imageName);
    const giveUp = () => setPicture({ isMissing: true });
    opening.then(
      ({ uri }) => Image.getSize(uri, (width, height) => setPicture({ uri, aspect: width / height }), giveUp),
      giveUp,
    );
    return () => {
      opening.then((image) => image.release?.(), giveUp);
    };
  }, [scanUri, imageName]);

  return picture;
}
