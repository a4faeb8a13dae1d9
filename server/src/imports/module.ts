import { found } from '@belfry/core/api/refusal';
import { exportList, getImportProgress, importFile } from '@belfry/core/imports/staffApi';
import { download } from '../files/download';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { importCommand } from './command';
import { runImport } from './runImport';
import { progressOf, queueRun } from './runs';

export const importsModule: ServerModule = {
  routes: [
    route(
      importFile,
      (call) =>
        queueRun(call.query.run, (onProgress) =>
          runImport({ ...call, onProgress }, call.params.featureKey, call.file.path, call.query),
        ),
      {
        // No connection is held while the file is read.
        transaction: false,
      },
    ),
    route(getImportProgress, ({ params }) => ({ progress: progressOf(params.id) })),
    route(exportList, async (call) => {
      const { modules, params, query } = call;
      const exporter = modules
        .flatMap((module) => module.exporters ?? [])
        .find(({ feature, kind }) => feature === params.featureKey && kind === (query.kind ?? kind));
      const name = `${exporter?.kind ?? params.featureKey}.csv`;
      return download(name, 'text/csv; charset=utf-8', await found(exporter).csv(call));
    }),
  ],
  commands: [importCommand],
};
