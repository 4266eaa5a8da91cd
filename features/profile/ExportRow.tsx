import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { showToast } from "@/components/ui/Toast";
import { getData } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/errors";
import { useServices } from "@/lib/services-context";
import { colors } from "@/lib/theme";

const EXPORT_FILE_NAME = "outrider-data.json";

export function ExportRow(): ReactElement {
  const { api, adapters } = useServices();
  const dataExport = useMutation({
    async mutationFn() {
      const content = await getData(api.GET("/me/export", { parseAs: "text" }));
      await adapters.system.shareFile(EXPORT_FILE_NAME, content);
    },
    onError: (error) => showToast(`Not exported. ${getErrorMessage(error)}`, "error"),
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      title="Export my data"
      aria-busy={dataExport.isPending}
      disabled={dataExport.isPending}
      trailing={
        dataExport.isPending ? <ActivityIndicator aria-hidden color={colors.blue} /> : undefined
      }
      onPress={() => dataExport.mutate()}
    />
  );
}
