import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

describe('ListCell', () => {
  it('passes a late layout event to the handler of the current render', () => {
    const [staleHandler, currentHandler] = [jest.fn(), jest.fn()];
    render(<ListCell onLayout={staleHandler} />);
    const deliverLayout = screen.root.props.onLayout;
    screen.rerender(<ListCell onLayout={currentHandler} />);

    deliverLayout({});

    expect(staleHandler).not.toHaveBeenCalled();
    expect(currentHandler).toHaveBeenCalledTimes(1);
  });

  it('drops a layout event that arrives after unmounting', () => {
    const handler = jest.fn();
    render(<ListCell onLayout={handler} />);
    const deliverLayout = screen.root.props.onLayout;
    screen.unmount();

    deliverLayout({});

    expect(handler).not.toHaveBeenCalled();
  });
});
