import type { PlanPinListDto } from '@/store/api/api.generated';

/** An upper bound for the JSON of one pin. */
const MAX_PIN_BYTES = 160;

/** Keeps an evenly spaced sample of the pins when all of them might exceed `maxBytes`. */
export function compactPins(pinList: PlanPinListDto, maxBytes: number): PlanPinListDto {
  const maxPinCount = Math.floor(maxBytes / MAX_PIN_BYTES);
  const { items: pins } = pinList;
  if (pins.length <= maxPinCount) return pinList;

  const stride = pins.length / maxPinCount;
  return {
    items: Array.from({ length: maxPinCount }, (_, index) => pins[Math.floor(index * stride)]),
  };
}
