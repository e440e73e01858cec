import { MAX_KEEP_PERCENT, MIN_KEEP_PERCENT, MIN_SIDE } from '../../constants/limits';

// A field's result is `{ value }` when its text is valid, and `{ error: { min, max } }` otherwise.

function parseIntegerField(text, min, max) {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? { value } : { error: { min, max } };
}

/** An origin is checked against the frame, and a length against the room that the origin leaves. */
function parseSpanFields(originText, lengthText, frameLength) {
  const origin = parseIntegerField(originText, 0, frameLength - MIN_SIDE);
  return [origin, parseIntegerField(lengthText, MIN_SIDE, frameLength - (origin.value ?? 0))];
}

export function formatRegionFields({ x, y, w, h }) {
  return { x: String(x), y: String(y), w: String(w), h: String(h) };
}

/** Returns `{ region, errors }`; `region` is null while any of the four texts is invalid. */
export function parseRegionFields(texts, frame) {
  const [x, w] = parseSpanFields(texts.x, texts.w, frame.width);
  const [y, h] = parseSpanFields(texts.y, texts.h, frame.height);
  const errors = { x: x.error, y: y.error, w: w.error, h: h.error };
  const isValid = !Object.values(errors).some(Boolean);
  return { region: isValid ? { x: x.value, y: y.value, w: w.value, h: h.value } : null, errors };
}

export function parseKeepPercentField(text) {
  return parseIntegerField(text, MIN_KEEP_PERCENT, MAX_KEEP_PERCENT);
}
