const MAX_SECTION_COUNT = 5;

export interface Axis {
  min: number;
  max: number;
  step: number;
  sectionCount: number;
}

/** The tightest axis from `low` to `high` whose step is a multiple of `baseStep`. */
function createAxis(low: number, high: number, baseStep: number): Axis {
  for (let step = baseStep; ; step += baseStep) {
    const min = Math.floor(low / step) * step;
    const sectionCount = Math.max(1, Math.ceil((high - min) / step));
    if (sectionCount <= MAX_SECTION_COUNT)
      return { min, max: min + sectionCount * step, step, sectionCount };
  }
}

/** Starts at 0, so bar heights are proportional. Steps are whole hours. */
export function createMinutesAxis(maxMinutes: number): Axis {
  return createAxis(0, maxMinutes, 60);
}

/** Covers `values` with a margin. `ceiling` is the highest possible value, such as 100 percent. */
export function createScoreAxis(values: number[], ceiling = Infinity): Axis {
  const margin = 3;
  const low = Math.max(0, Math.min(...values) - margin);
  const high = Math.min(ceiling, Math.max(...values) + margin);
  return createAxis(low, high, high - low > 20 ? 10 : 5);
}
