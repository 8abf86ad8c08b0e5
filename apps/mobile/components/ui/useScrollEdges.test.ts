import { act, renderHook } from '@testing-library/react-native'

import { useScrollEdges } from './useScrollEdges'

function renderScrollEdges({ contentHeight, offset }) {
  const { result } = renderHook(useScrollEdges)
  const { onLayout, onContentSizeChange, onScroll } = result.current.scrollProps
  act(() => {
    onLayout({ nativeEvent: { layout: { height: 500 } } })
    onContentSizeChange(390, contentHeight)
    onScroll({ nativeEvent: { contentOffset: { y: offset } } })
  })
  return result.current
}

it.each([
  ['content that fits', 500, 0, false, false],
  ['content that fits, pulled down', 500, -60, false, false],
  ['the top of long content', 900, 0, false, true],
  ['the middle of long content', 900, 200, true, true],
  ['the end of long content', 900, 400, true, false],
])('reports the edges for %s', (_name, contentHeight, offset, hasContentAbove, hasContentBelow) => {
  expect(renderScrollEdges({ contentHeight, offset })).toMatchObject({
    hasContentAbove,
    hasContentBelow,
  })
})
