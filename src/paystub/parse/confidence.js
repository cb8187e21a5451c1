/** A field with a lower confidence is flagged for the user to check. */
export const SURE_CONFIDENCE = 0.8;

export const CONFIDENCE = {
  /** Other figures on the stub add up to it. */
  proven: 0.97,
  /** It has a clear label and nothing contradicts it. */
  labelled: 0.86,
  /** It is well backed, but the earnings lines do not add up to the gross, or a label is unclear. */
  disputed: 0.75,
  doubtful: 0.6,
  guessed: 0.4,
};

const LEGIBLE = 0.7;

/** Engines that rate their own words can veto a value that no arithmetic backs. */
export const isLegible = (cell) => cell.legibility >= LEGIBLE;

export const finding = (value, isSure) => ({
  value,
  confidence: isSure ? CONFIDENCE.labelled : CONFIDENCE.doubtful,
});
