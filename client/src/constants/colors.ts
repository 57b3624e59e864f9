// They are in core because the pages that the server writes use them too.
export * from '@crew/core/colors';
