export const canShareText = () => "share" in navigator;

export const shareText = ({ title, message }) =>
  navigator.share({ title, text: message }).catch((error) => {
    // The browser reports a closed share sheet as a failure.
    if (error.name !== "AbortError") throw error;
  });
