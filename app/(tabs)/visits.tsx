export { VisitsScreen as default } from "@/components/journal/visits-screen";
