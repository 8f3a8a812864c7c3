import type { Feature, FeatureCollection, Point } from "geojson";

import type { TimelineEntry } from "@/model/timeline";

function createFeature({ visit, shrine }: TimelineEntry): Feature<Point> {
  return {
    type: "Feature",
    id: visit.id,
    geometry: { type: "Point", coordinates: [shrine.lng, shrine.lat] },
    properties: {
      name: shrine.name,
      nameEn: shrine.nameEn,
      shrineId: shrine.id,
      prefectureCode: shrine.prefectureCode,
      visitDate: visit.visitDate,
      rating: visit.rating,
      tags: visit.tags,
      notes: visit.notes,
      photoCount: visit.photos.length,
    },
  };
}

export function formatGeoJson(entries: TimelineEntry[]): string {
  const collection: FeatureCollection<Point> = {
    type: "FeatureCollection",
    features: entries.map(createFeature),
  };
  return JSON.stringify(collection);
}
