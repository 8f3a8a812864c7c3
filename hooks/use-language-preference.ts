import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { LANGUAGES, type LanguagePreference } from "@/model/language";

export const LANGUAGE_STORAGE_KEY = "language";

type LanguagePreferenceState = {
  preference: LanguagePreference;
  isLoading: boolean;
  setPreference(preference: LanguagePreference): void;
};

async function readPreference(): Promise<LanguagePreference> {
  const storedValue = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  return LANGUAGES.find((language) => language === storedValue) ?? "system";
}

export function useLanguagePreference(): LanguagePreferenceState {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: [LANGUAGE_STORAGE_KEY], queryFn: readPreference });
  const mutation = useMutation({
    mutationFn: (preference: LanguagePreference) =>
      AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, preference),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [LANGUAGE_STORAGE_KEY] }),
  });
  return {
    preference: query.data ?? "system",
    isLoading: query.isPending,
    setPreference: mutation.mutate,
  };
}
