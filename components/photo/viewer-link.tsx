import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useTileLabel } from "@/components/photo/photo-tile";
import { Touchable } from "@/components/ui/touchable";
import type { Photo } from "@/model/visit";
import type { AlbumScope } from "@/store/album";

type ViewerLinkProps = { scope: AlbumScope; photo: Photo; label: string; children: ReactNode };

/** Opens the viewer at `photo`, among the photos of `scope`. */
export function ViewerLink({ scope, photo, label, children }: ViewerLinkProps): ReactElement {
  const router = useRouter();
  const createTileLabel = useTileLabel();
  return (
    <Touchable
      aria-label={createTileLabel(photo, label)}
      onPress={() =>
        router.navigate({ pathname: "/photo-viewer", params: { ...scope, photoId: photo.id } })
      }
    >
      {children}
    </Touchable>
  );
}
