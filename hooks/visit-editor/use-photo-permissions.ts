import { useQuery } from "@tanstack/react-query";

import type { ImagePickerService, PhotoSource } from "@/platform/file-services";
import { useServices } from "@/platform/services-context";

const PHOTO_SOURCES: PhotoSource[] = ["camera", "gallery"];

export type PhotoPermissions = {
  availableSources: PhotoSource[];
  deniedSources: PhotoSource[];
  requestAccess(source: PhotoSource): Promise<boolean>;
};

async function listDeniedSources(imagePicker: ImagePickerService): Promise<PhotoSource[]> {
  const statuses = await Promise.all(PHOTO_SOURCES.map((name) => imagePicker.getPermission(name)));
  return PHOTO_SOURCES.filter((_, index) => statuses[index] === "denied");
}

export function usePhotoPermissions(): PhotoPermissions {
  const { imagePicker } = useServices();
  const { data: deniedSources = [], refetch } = useQuery({
    queryKey: ["deniedPhotoSources"],
    queryFn: () => listDeniedSources(imagePicker),
    // Read again whenever the app returns from the system's settings.
    staleTime: 0,
  });
  return {
    availableSources: PHOTO_SOURCES.filter((source) => !deniedSources.includes(source)),
    deniedSources,
    async requestAccess(source) {
      const status = await imagePicker.requestPermission(source);
      await refetch();
      return status === "granted";
    },
  };
}
