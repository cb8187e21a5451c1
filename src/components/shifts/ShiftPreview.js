import { createContext, useContext } from "react";

import { withSavedStatus } from "../../pay/planned";
import { reviewBatch, writesOf } from "../../pay/shifts/clashes";
import { previewShift } from "../../pay/shifts/preview";
import { useAppStore } from "../../store/appStore";
import { loadShiftsOnDates } from "../../store/queries/shiftLookups";
import { prefetchPlan, usePlan } from "../../store/queries/usePlan";
import { prefetch, useQuery } from "../../store/queries/useQuery";
import { dateOf, DAY_MS } from "../../utils/calendar";
import { useFormPreview } from "../forms/useForm";

const PreviewContext = createContext({});

/** `{ review, preview }` of the form's shift. Either is null while there is none. */
export const useShiftPreview = () => useContext(PreviewContext);

// A note changes no figure, so typing one works nothing out.
const pricedShift = ({ isValid, record }) => (isValid ? { ...record, note: "" } : null);

function changeOf(shift, review) {
  if (!shift || review?.skipped.length > 0) return null;
  const { put, remove } = review ? writesOf(review) : { put: [shift], remove: [] };
  return { kind: "records", put: { shifts: put }, remove: { shifts: remove } };
}

const lastDateOf = (shift) => dateOf(Math.floor(shift.end / DAY_MS));

export const prefetchShiftPreview = (shift) =>
  Promise.all([
    prefetch(loadShiftsOnDates, shift.periodDate, lastDateOf(shift)),
    prefetchPlan(changeOf(shift, null)),
  ]);

function PlannedShift({ typed, children }) {
  const jobs = useAppStore((state) => state.jobs);
  const now = useAppStore((state) => state.now);
  const shift = typed && withSavedStatus(typed, now);
  const near = useQuery(loadShiftsOnDates, shift?.periodDate, shift && lastDateOf(shift));
  const review = shift && !near.isStale ? reviewBatch([shift], near.data, jobs) : null;
  const change = changeOf(shift, review);
  const { plan } = usePlan(change);
  const shiftId = review && change ? shift.id : null;
  const preview = shiftId && plan ? previewShift(plan, shiftId) : null;

  return <PreviewContext value={{ review, preview }}>{children}</PreviewContext>;
}

/** Plans the form's shift as it would be saved, once for all the parts that show the result. */
export default function ShiftPreview({ form, children }) {
  return <PlannedShift typed={useFormPreview(form, pricedShift)}>{children}</PlannedShift>;
}
