import { create } from "zustand";

import type { ShrineIdentity } from "@/model/shrine";
import type { VisitMilestone } from "@/model/visit-draft";

export type EarnedSeal = { milestone: VisitMilestone; shrine: ShrineIdentity };

type FirstVisitSealState = {
  seal: EarnedSeal | null;
  showSeal(seal: EarnedSeal): void;
  hideSeal(): void;
};

/** The seal appears after the editor has closed, so its state is outside every screen. */
export const useFirstVisitSeal = create<FirstVisitSealState>()((set) => ({
  seal: null,
  showSeal: (seal) => set({ seal }),
  hideSeal: () => set({ seal: null }),
}));
