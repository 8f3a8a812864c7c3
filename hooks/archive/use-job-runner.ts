import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Job, MENU_STEP, type Operation, type Step } from "@/hooks/archive/archive-jobs";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useConfirmation } from "@/hooks/use-confirmation";
import { useServices } from "@/platform/services-context";

type JobRunner = {
  step: Step;
  /** Resolves to the last step, or to null if the job was aborted or another one was running. */
  runJob(operation: Operation, job: Job): Promise<Step | null>;
  /** Aborts the job if one runs. */
  returnToMenu(): void;
};

type RunningJob = { controller: AbortController; completion: Promise<Step> };

/** Runs one job at a time, and asks before the screen closes while it works. */
export function useJobRunner(): JobRunner {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { store } = useRuntime();
  const { documents } = useServices();
  const [step, setStep] = useState(MENU_STEP);
  const runningJob = useRef<RunningJob | null>(null);

  useEffect(() => () => runningJob.current?.controller.abort(), []);

  usePreventRemove(step.name === "working", async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("archive.stop.title"),
      message: t("archive.stop.message"),
      confirmLabel: t("archive.stop.confirm"),
      cancelLabel: t("archive.stop.continue"),
    });
    if (!isConfirmed) return;
    runningJob.current?.controller.abort();
    // The job removes its files first, so that they cannot collide with those of a later job.
    await runningJob.current?.completion;
    navigation.dispatch(data.action);
  });

  return {
    step,
    async runJob(operation, job) {
      if (runningJob.current) return null;
      const controller = new AbortController();
      const { signal } = controller;
      const completion = job({ store, documents, signal, showStep: setStep }).catch(
        (error: unknown): Step =>
          signal.aborted ? MENU_STEP : { name: "failed", operation, error },
      );
      runningJob.current = { controller, completion };
      const lastStep = await completion;
      runningJob.current = null;
      setStep(lastStep);
      return signal.aborted ? null : lastStep;
    },
    returnToMenu() {
      if (runningJob.current) runningJob.current.controller.abort();
      else setStep(MENU_STEP);
    },
  };
}
