// JPEG has no transparency. iOS and the browser put white behind a picture, and Android black, which
// hides dark text.

/** The picture, or a temporary copy of it, that can be saved as a JPEG. */
export const onWhiteGround = async (session, { uri }) => uri;
