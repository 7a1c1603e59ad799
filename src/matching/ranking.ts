import type { TrackMetadata } from './types';

/** In order of importance: a later one only breaks a tie of the earlier ones. */
export type Penalties = readonly number[];

function comparePenalties(first: Penalties, second: Penalties): number {
  return first.map((penalty, index) => penalty - (second[index] ?? 0)).find(Boolean) ?? 0;
}

/** The first candidate wins a tie. `getPenalties` returns `null` to reject a candidate. */
export function selectLowestPenalty<Candidate>(
  candidates: readonly Candidate[],
  getPenalties: (candidate: Candidate) => Penalties | null
): Candidate | null {
  let best: { candidate: Candidate; penalties: Penalties } | undefined;
  for (const candidate of candidates) {
    const penalties = getPenalties(candidate);
    if (penalties && (!best || comparePenalties(penalties, best.penalties) < 0)) {
      best = { candidate, penalties };
    }
  }
  return best?.candidate ?? null;
}

/** The same flag ranks first, then an unknown flag, then the opposite flag. */
export function getExplicitPenalty(source: TrackMetadata, candidate: TrackMetadata): number {
  if (source.explicit === undefined || source.explicit === candidate.explicit) {
    return 0;
  }
  return candidate.explicit === undefined ? 1 : 2;
}
