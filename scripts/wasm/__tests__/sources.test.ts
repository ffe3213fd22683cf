import { collectIncludedFiles, listPublicFunctions, listStandardHeaders } from '../sources';

const SOURCES = new Map([
  ['api/api.cpp', '#include "api.h"\n#include <vector>\n#include "dsp/filter.h"\n'],
  ['dsp/filter.h', '#include "state.h"\n#include <array>\n#include <arm_neon.h>\n'],
  ['dsp/state.h', '#include "dsp/filter.h"\n#include <array>\n'],
  ['dsp/unused.h', 'void pulse_private();\n'],
  ['include/api.h', '// Unlike pulse_old(), this returns.\nint pulse_start(int rate);\n'],
]);

it('collects the headers that a file includes directly or not, and no others', () => {
  const filePaths = [...collectIncludedFiles(SOURCES, 'api/api.cpp').keys()];

  expect(filePaths).toEqual(['api/api.cpp', 'include/api.h', 'dsp/filter.h', 'dsp/state.h']);
});

it('exports only the functions that the public headers declare', () => {
  expect(listPublicFunctions(SOURCES)).toEqual(['pulse_start']);
});

it('precompiles the standard headers but no platform header', () => {
  expect(listStandardHeaders(SOURCES)).toEqual(['array', 'vector']);
});
