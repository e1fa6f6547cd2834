/** Whether a modal may be shown yet. Android and browsers can show several, in any order. */
export const useModalTurn = (): boolean => true;
