import { useState } from "react";
import type { ImportKind } from "@/rules/csv/layouts";
import type { ImportPlan } from "@/rules/csv/plan";
import { MAX_CSV_BYTES } from "@/rules/model/limits";
import type { DateOrder } from "@/rules/text/writtenDates";
import { pickFile } from "@/services/files";
import { localCoinage, localeTag } from "@/services/locale";
import { useCurrency } from "@/store";
import { fileActions } from "@/store/files";
import type { OnProgress } from "@/store/slices";
import type { Task } from "../useTask";

interface Source {
  kind: ImportKind;
  file: { name: string; bytes: Uint8Array };
  dateOrder?: DateOrder;
}

export type PlannedImport = Source & { plan: ImportPlan };

/** Picks a file and plans its import. */
export function useImport(task: Task) {
  const currency = useCurrency();
  const [planned, setPlanned] = useState<PlannedImport>();

  async function planFrom({ kind, file, dateOrder }: Source, report: OnProgress) {
    const customs = { locale: localeTag(), currencyNames: localCoinage(currency).names, dateOrder };
    report(0);
    const plan = await fileActions.planImport(kind, file.bytes, report, customs);
    setPlanned({ kind, file, dateOrder, plan });
  }

  const read = (steps: (report: OnProgress) => Promise<void>) =>
    task.run("Reading the file", "That file could not be read.", steps);

  return {
    planned,
    pick: (kind: ImportKind) =>
      read(async (report) => {
        const file = await pickFile(MAX_CSV_BYTES);
        if (file) await planFrom({ kind, file }, report);
      }),
    answer: (dateOrder: DateOrder | undefined) =>
      planned && read((report) => planFrom({ ...planned, dateOrder }, report)),
  };
}

export type Importer = ReturnType<typeof useImport>;
