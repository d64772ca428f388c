/** The result of one field's extractor. */
export interface Extraction<Value> {
  value: Value;
  /** True if `value` is a guess, or if the text contradicts it. */
  isUncertain: boolean;
}

export const NO_VALUE: Extraction<null> = { value: null, isUncertain: false };
