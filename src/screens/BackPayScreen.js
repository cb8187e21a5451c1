import { useState } from "react";

import BackPayEditor from "../components/paystubs/BackPayEditor";
import Page from "../components/ui/Page";
import Skeleton from "../components/ui/Skeleton";
import { compareWithStubs } from "../paystub/check/comparison";
import { loadRepayable } from "../store/queries/differences";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";

async function loadBackPay(jobId, date) {
  const statement = await loadStatement(jobId, date);
  return {
    statement,
    comparison: compareWithStubs(statement),
    repayable: await loadRepayable(jobId, statement.start),
  };
}

/** Back pay on a stub of `jobId`'s period around `date`: a new one, or the `tie` to edit. */
export default function BackPayScreen({ route }) {
  const { jobId, date, tie } = route.params;
  const { data } = useQuery(loadBackPay, jobId, date);
  // The form keeps the figures that it opened on, through its own save and through a failed read.
  const [opened, setOpened] = useState(null);
  if (data && !opened) setOpened(data);
  return opened ? (
    <BackPayEditor {...opened} tie={tie} />
  ) : (
    <Page title="Back pay">
      <Skeleton />
    </Page>
  );
}
