/** A PluginLibraryService in memory. */
export class FakePluginLibrary {
  bytes: Uint8Array | null = null;

  async writePluginLibrary(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  async deletePluginLibrary() {
    this.bytes = null;
  }
}
