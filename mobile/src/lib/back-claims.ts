/** Returns true if it has dealt with this step through the browser's history. */
type Claim = () => boolean;

const claims = new Set<Claim>();

/**
 * Keeps the steps that it takes from the router, which would start a screen that was opened by its address
 * afresh. Returns a function that ends it.
 */
export function claimBack(claim: Claim): () => void {
  claims.add(claim);
  return () => void claims.delete(claim);
}

export function offerToClaims(event: Event): void {
  if ([...claims].some((claim) => claim())) event.stopImmediatePropagation();
}
