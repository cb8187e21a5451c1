import { previewTerms } from "../../pay/previews";
import { useAppStore, useToday } from "../../store/appStore";
import { loadLedger } from "../../store/queries/ledgers";
import { useQuery } from "../../store/queries/useQuery";

/** The current period under the terms `from` and `to`, each `{ job, rules }`; null until `to` is valid. */
export function useTermsPreview(from, to) {
  const settings = useAppStore((state) => state.settings);
  const today = useToday(from.job.timezone);
  const { data: ledger, isStale } = useQuery(loadLedger, from.job.id, today, today);
  return to && !isStale ? previewTerms({ ledger, settings, today }, from, to) : null;
}
