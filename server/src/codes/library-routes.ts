import { routes } from '@hearthbeam/contract';
import { formatIrCode } from '@hearthbeam/infrared';
import type { ServerContext } from '../context';
import { parseIrCodeInput } from './ir-code';
import { toCodeSetOption, type LoadLibrary } from './library';

export function registerLibraryRoutes({ api }: ServerContext, loadLibrary: LoadLibrary): void {
  api.handle(routes.listBrands, async ({ query }) => ({
    brands: (await loadLibrary()).listBrands(query.type),
  }));

  api.handle(routes.listCodeCandidates, async ({ query: { type, brand } }) => ({
    candidates: (await loadLibrary())
      .listCandidates(type, brand)
      .map(({ codeSet, alternatives }) => ({
        ...toCodeSetOption(type, codeSet),
        alternatives: alternatives.map(alternative => toCodeSetOption(type, alternative)),
      })),
  }));

  api.handle(routes.parseCode, ({ body }) => ({
    irCode: formatIrCode(parseIrCodeInput(body.text, 'text')),
  }));
}
