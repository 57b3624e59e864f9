/**
 * A Babel plugin for one fault in FlashList, still there in 2.3.3. On the web a row reports its size a
 * moment late, and FlashList throws if the list has shrunk past that row in between.
 */
module.exports = ({ template }) => ({
  visitor: {
    VariableDeclarator(path, { filename }) {
      if (path.node.id.name !== 'validateItemSize' || !filename.includes('flash-list')) return;
      const guard = template.statement.ast('if (!recyclerViewManager.tryGetLayout(index)) return;');
      path.get('init.arguments.0.body').unshiftContainer('body', guard);
    },
  },
});
