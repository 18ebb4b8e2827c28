/** Hooks that return mutable objects whose identity never changes. */
const SOURCE_HOOK_NAMES = new Set(['useServices', 'useSession', 'useNavigation', 'useQueryClient']);
/** Functions that call their callback at once. */
const IMMEDIATE_CALLER_PATTERN = /^(useMemo|map|flatMap|filter|find\w*|some|every|reduce|sort|forEach)$/;
/** Functions whose result does not depend on the state of their service. */
const CONSTANT_CALLEE_NAMES = new Set(['createAppLink', 'createNoteDraft', 'isOwnNote', 'observeQueries']);
const CONSTANT_PROPERTY_NAMES = new Set(['account', 'ownerId']);

const isFunction = (node) => /Function/.test(node.type);
const isHookName = (name) => /^use[A-Z]/.test(name ?? '');
const getCalleeName = ({ callee }) => callee.name ?? callee.property?.name;
/** The receiving component calls such a function during its own render. */
const isRenderProp = ({ parent: { parent: attribute } }) =>
  attribute.type === 'JSXAttribute' && !/^on[A-Z]/.test(attribute.name.name);

function getEnclosingFunction({ parent }) {
  return !parent || isFunction(parent) ? parent : getEnclosingFunction(parent);
}

/**
 * ESLint rule. React Compiler caches a call by its receiver and arguments, so during a render, a call on a
 * service, or with one, would keep its first result.
 */
module.exports = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const listReads = (declaration) =>
      context.sourceCode
        .getDeclaredVariables(declaration)
        .filter(
          ({ defs: [{ type, name }] }) =>
            type !== 'Parameter' && !CONSTANT_PROPERTY_NAMES.has(name.parent.key?.name),
        )
        .flatMap(({ references }) => references.filter((reference) => reference.isRead()))
        .map(({ identifier }) => identifier);

    function runsDuringRender(node, renderFunction, callers = []) {
      const enclosingFunction = getEnclosingFunction(node);
      if (enclosingFunction === renderFunction) return true;
      if (callers.includes(enclosingFunction)) return false;
      const { parent, type } = enclosingFunction;
      const expression = parent.callee?.name === 'useCallback' ? parent : enclosingFunction;
      const declaration = type === 'FunctionDeclaration' ? enclosingFunction : expression.parent;
      const uses = /Declarat/.test(declaration.type) ? listReads(declaration) : [enclosingFunction];
      return uses.some(
        (use) =>
          isRenderProp(use) ||
          (use.parent.type === 'CallExpression' &&
            (use.parent.callee === use || IMMEDIATE_CALLER_PATTERN.test(getCalleeName(use.parent))) &&
            runsDuringRender(use.parent, renderFunction, [...callers, enclosingFunction])),
      );
    }

    /** Follows the mutable value of `node` through properties and variables. */
    function checkValue(node, renderFunction) {
      const { parent } = node;
      if (parent.type === 'VariableDeclarator') {
        for (const read of listReads(parent)) checkValue(read, renderFunction);
      } else if (parent.type === 'MemberExpression') {
        if (!CONSTANT_PROPERTY_NAMES.has(parent.property.name)) checkValue(parent, renderFunction);
      } else if (/^(ChainExpression|Property|ObjectExpression|SpreadElement)$/.test(parent.type)) {
        checkValue(parent, renderFunction);
      } else if (parent.type === 'CallExpression') {
        checkCall(parent, renderFunction);
      }
    }

    function checkCall(node, renderFunction) {
      const name = getCalleeName(node);
      if (/^get(Local)?Table$/.test(name)) return checkValue(node, renderFunction);
      if (isHookName(name) || CONSTANT_CALLEE_NAMES.has(name) || !runsDuringRender(node, renderFunction))
        return;
      context.report({
        node,
        message: `${name} reads mutable state during a render; use useDatabaseReader, useObservable or useClock.`,
      });
    }

    return {
      CallExpression(node) {
        if (!SOURCE_HOOK_NAMES.has(node.callee.name)) return;
        const renderFunction = getEnclosingFunction(node);
        if (renderFunction.body.body?.[0]?.directive !== 'use no memo') checkValue(node, renderFunction);
      },
    };
  },
};
