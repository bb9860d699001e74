// Whether the side menu is open, and which screen it marks. On a wide screen it is always open.

import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const PINNED_FROM_WIDTH = 800;

export const useMenu = create(() => ({ open: false, routeName: null }));

export const openMenu = () => useMenu.setState({ open: true });
export const closeMenu = () => useMenu.setState({ open: false });

export const useMenuPinned = () => useWindowDimensions().width >= PINNED_FROM_WIDTH;
