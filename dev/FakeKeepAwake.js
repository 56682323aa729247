export class FakeKeepAwake {
  activeTags = new Set();

  activate = async (tag) => {
    this.activeTags.add(tag);
  };

  deactivate = async (tag) => {
    this.activeTags.delete(tag);
  };
}
