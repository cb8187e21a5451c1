import { withSavedStatus } from "../../pay/planned";
import { reviewBatch, writesOf } from "../../pay/shifts/clashes";
import { useAppStore } from "../../store/appStore";
import { loadShiftsOnDates } from "../../store/queries/shiftLookups";
import { prefetchPlan, usePlan } from "../../store/queries/usePlan";
import { prefetch, useQuery } from "../../store/queries/useQuery";
import { dateOf, DAY_MS } from "../../utils/calendar";
import { sharedValue } from "../forms/sharedValue";
import { useFormState } from "../forms/useForm";

const [SharedPreview, useSharedPreview] = sharedValue();

/** The `review` of the form's shift, and the `plan` that saves it as `shiftId`. Either is null while there is none. */
export const useShiftPreview = useSharedPreview;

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

/** Plans the form's shift as it would be saved, once for all the parts that show the result. */
export default function ShiftPreview({ form, children }) {
  const typed = useFormState(form, pricedShift);
  const jobs = useAppStore((state) => state.jobs);
  const now = useAppStore((state) => state.now);
  const shift = typed && withSavedStatus(typed, now);
  const near = useQuery(loadShiftsOnDates, shift?.periodDate, shift && lastDateOf(shift));
  const review = shift && !near.isStale ? reviewBatch([shift], near.data, jobs) : null;
  const change = changeOf(shift, review);
  const { plan } = usePlan(change);
  const shown = { review, plan: review && change ? plan : null, shiftId: shift?.id };

  return <SharedPreview value={shown}>{children}</SharedPreview>;
}
