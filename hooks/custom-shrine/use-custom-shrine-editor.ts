import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useGoBack } from "@/hooks/use-go-back";
import {
  customShrineFormSchema,
  type CustomShrineErrorCode,
  type CustomShrineForm,
} from "@/model/custom-shrine-form";
import { calculateDistance, type Coordinates } from "@/model/geo";
import type { MapViewport } from "@/model/map";
import { findNearestPrefectureCode } from "@/store/catalogue/shrine-lookup";
import { createCustomShrineId, saveCustomShrine } from "@/store/custom-shrines";

/** A map that is laid out again reports its centre a little differently; that is not an edit. */
const MIN_PIN_MOVE_METRES = 5;

/** `id` is absent for a new shrine. */
export type CustomShrineDefaults = { id?: string; name: string; position: Coordinates | null };

type CustomShrineEditor = {
  nameError: CustomShrineErrorCode | undefined;
  pinError: CustomShrineErrorCode | undefined;
  isSaving: boolean;
  setName(name: string): void;
  movePin(viewport: MapViewport): void;
  saveShrine(): void;
  /** Leaves for a shrine that turned out to be listed already. */
  openShrine(shrineId: string): void;
};

export function useCustomShrineEditor(defaults: CustomShrineDefaults): CustomShrineEditor {
  const { store } = useRuntime();
  const router = useRouter();
  const goBack = useGoBack();
  const { nextRoute } = useLocalSearchParams();
  const [id] = useState(() => defaults.id ?? createCustomShrineId(store));
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm<CustomShrineForm>({
    resolver: zodResolver(customShrineFormSchema),
    defaultValues: { name: defaults.name, pin: { lat: 0, lng: 0, zoom: 0, ...defaults.position } },
  });
  const name = useController({ control, name: "name" });
  const pin = useController({ control, name: "pin" });

  const saving = useMutation({
    async mutationFn({ name, pin: { lat, lng } }: CustomShrineForm) {
      const prefectureCode = await findNearestPrefectureCode(store.database.reader, { lat, lng });
      if (prefectureCode === null) {
        setError("pin", { message: "outsideJapan" satisfies CustomShrineErrorCode });
        return;
      }
      await saveCustomShrine(store, { id, name, prefectureCode, lat, lng });
      setDestinationId(id);
    },
  });

  const isPinMoved =
    defaults.position !== null &&
    calculateDistance(defaults.position, pin.field.value) > MIN_PIN_MOVE_METRES;
  useDiscardGuard(destinationId === null && (name.fieldState.isDirty || isPinMoved));

  // Navigation waits for a render, which switches the discard guard off.
  const leaveEditor = useEffectEvent((shrineId: string) => {
    if (shrineId === defaults.id) return goBack();
    // A page pushed while a modal is open would be shown as a modal too.
    if (router.canDismiss()) router.dismissAll();
    router.push(
      nextRoute === "visit-editor"
        ? { pathname: "/visit-editor", params: { shrineId } }
        : `/shrine/${shrineId}`,
    );
  });
  useEffect(() => {
    if (destinationId !== null) leaveEditor(destinationId);
  }, [destinationId]);

  return {
    nameError: name.fieldState.error?.message as CustomShrineErrorCode | undefined,
    pinError: pin.fieldState.error?.message as CustomShrineErrorCode | undefined,
    isSaving: saving.isPending,
    setName: name.field.onChange,
    movePin: ({ center, zoom }) => pin.field.onChange({ ...center, zoom }),
    saveShrine: handleSubmit((values) => saving.mutate(values)),
    openShrine: setDestinationId,
  };
}
