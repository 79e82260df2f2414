/** Returns `candidates` from the highest score to the lowest. Equal scores keep their order. */
export function rankByScore<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate[] {
  return candidates
    .map((candidate, index) => ({ candidate, index, score: getScore(candidate) }))
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .map(({ candidate }) => candidate);
}

/** Adds up the weights of the conditions that hold. */
export function sumEvidence(evidence: readonly (readonly [holds: boolean, weight: number])[]): number {
  return evidence.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
}
