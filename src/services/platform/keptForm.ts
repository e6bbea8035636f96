import { File, Paths } from "expo-file-system";

/** A form as it stood when the app was last put in the background. */
export interface KeptForm {
  pathname: string;
  params: Record<string, string | string[]>;
  values: object;
}

export interface FormKeeper {
  /** Writes before it returns, as the system may end the app at any moment after. */
  keep(form: KeptForm): void;
  forget(): void;
  /** Gives the form once. */
  take(): Promise<KeptForm | undefined>;
}

/** Someone who comes back later than this has come for something else. */
const KEPT_FOR_MS = 60 * 60 * 1000;

const draftFile = () => new File(Paths.cache, "open-form.json");

export const keptForm: FormKeeper = {
  keep: (form) => draftFile().write(JSON.stringify({ form, keptAt: Date.now() })),
  forget() {
    if (draftFile().exists) draftFile().delete();
  },
  async take() {
    if (!draftFile().exists) return undefined;
    const text = await draftFile().text().finally(keptForm.forget);
    const { form, keptAt } = JSON.parse(text) as { form: KeptForm; keptAt: number };
    return Date.now() - keptAt < KEPT_FOR_MS ? form : undefined;
  },
};
