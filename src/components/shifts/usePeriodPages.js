import { useState } from "react";

import { loadPeriodPage } from "../../store/queries/periodLists";
import { useQuery } from "../../store/queries/useQuery";
import { showError } from "../ui/toasts";

/**
 * The jobs' periods, newest first, a page at a time. Scrolling adds only the next page; after a
 * change to the records, all that was on show is read again, so the list keeps its place.
 */
export function usePeriodPages(jobIds) {
  const [reach] = useState(() => new Map());
  const [load] = useState(() => (ids) => loadPeriodPage(ids, { from: reach.get(String(ids)) }));
  const { data: first } = useQuery(load, jobIds);
  const [grown, setGrown] = useState({});
  const page = grown.first === first ? grown.page : first;

  const loadMore = async () => {
    if (!page?.hasMore) return;
    const next = await loadPeriodPage(jobIds, { before: page.from });
    reach.set(String(jobIds), next.from);
    setGrown({ first, page: { ...next, statements: [...page.statements, ...next.statements] } });
  };
  return { statements: page?.statements, loadMore: () => loadMore().catch(showError) };
}
